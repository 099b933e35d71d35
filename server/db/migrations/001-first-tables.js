/**
 * Foreign keys name the store too, so a row cannot point into another store.
 * @param {import('../migrate.js').Engine} engine
 */
export const firstTables = ({
  types: { id, time, whole, flag, sortKey, bytes },
  serialKey,
  now,
  checkedId,
  tableOptions,
}) => [
  `create table profiles (
    id ${id} primary key,
    email text not null unique,
    password_hash text not null,
    display_name text not null,
    locale text not null,
    created_at ${time} not null default ${now}
  ) ${tableOptions}`,

  `create table sessions (
    id text primary key,
    profile_id ${id} not null references profiles (id),
    last_used_at ${time} not null
  ) ${tableOptions}`,
  `create index sessions_by_profile on sessions (profile_id)`,

  `create table devices (
    id text primary key,
    session_id text not null references sessions (id) on delete cascade,
    token text not null
  ) ${tableOptions}`,
  `create index devices_by_session on devices (session_id)`,

  `create table stores (
    id ${id} primary key,
    owner_id ${id} not null unique references profiles (id),
    name text not null,
    business_type text not null,
    phone text not null,
    address text not null,
    last_order_number ${whole} not null default 0,
    created_at ${time} not null default ${now}
  ) ${tableOptions}`,

  `create table categories (
    id ${id} primary key,
    store_id ${id} not null references stores (id),
    key text not null,
    name text not null,
    unique (store_id, key)
  ) ${tableOptions}`,

  `create table products (
    id ${id} not null,
    store_id ${id} not null references stores (id),
    name text not null,
    name_key ${sortKey} not null,
    category_id ${id} references categories (id),
    price ${whole} not null check (price > 0),
    discounts text not null,
    stock ${whole} not null check (stock >= 0),
    low_stock_threshold ${whole} not null,
    low_stock ${flag} generated always as (stock <= low_stock_threshold) stored,
    active ${flag} not null,
    updated_at ${time} not null,
    deleted_at ${time},
    description text,
    primary key (id, store_id)
  ) ${tableOptions}`,
  `create index products_by_name on products (store_id, name_key, id) where deleted_at is null`,
  `create index products_by_category on products (store_id, category_id, name_key, id)
    where deleted_at is null and category_id is not null`,
  `create index products_low_on_stock on products (store_id, low_stock, name_key, id)
    where deleted_at is null and low_stock = true`,

  `create table images (
    id ${id} not null,
    store_id ${id} not null references stores (id),
    touched_at ${time} not null,
    thumbnail ${bytes} not null,
    picture ${bytes} not null,
    primary key (id, store_id)
  ) ${tableOptions}`,

  `create table product_images (
    store_id ${id} not null,
    product_id ${id} not null,
    position ${whole} not null,
    image_id ${id} not null,
    primary key (product_id, position),
    foreign key (product_id, store_id) references products (id, store_id),
    foreign key (image_id, store_id) references images (id, store_id)
  ) ${tableOptions}`,
  `create index product_images_by_image on product_images (image_id)`,

  `create table customers (
    id ${checkedId} not null,
    store_id ${id} not null references stores (id),
    name text not null check (length(trim(name)) > 0 and length(name) <= 120),
    name_key ${sortKey},
    phone text not null
      check (phone like '+%' and length(phone) between 3 and 20 and ltrim(substr(phone, 2), '0123456789') = ''),
    created_at ${time} not null default ${now},
    primary key (id, store_id),
    unique (store_id, phone)
  ) ${tableOptions}`,
  `create index customers_by_name on customers (store_id, name_key, id) where name_key is not null`,
  `create index customers_waiting on customers (created_at) where name_key is null`,

  `create table orders (
    id ${checkedId} primary key,
    store_id ${id} not null references stores (id),
    number ${whole},
    customer_id ${id},
    status text not null,
    source text not null,
    fulfilment text not null,
    address text,
    notes text,
    payment_method text not null,
    reject_reason text,
    courier_id ${id} references profiles (id),
    subtotal ${whole} not null default 0,
    discount_total ${whole} not null default 0,
    delivery_fee ${whole} not null default 0,
    total ${whole} not null default 0,
    created_at ${time} not null default ${now},
    updated_at ${time} not null default ${now},
    taken_in_at ${time},
    set_aside_reason text,
    foreign key (customer_id, store_id) references customers (id, store_id),
    constraint server_gives_the_number check ((number is null) = (taken_in_at is null)),
    constraint channel_orders_are_new_and_online check (number is not null or (status = 'new' and source = 'online'))
  ) ${tableOptions}`,
  `create unique index orders_by_number on orders (store_id, number) where number is not null`,
  `create index orders_by_status on orders (store_id, status, number) where number is not null`,
  `create index orders_waiting on orders (created_at) where number is null and set_aside_reason is null`,

  `create table order_items (
    seq ${serialKey},
    id ${id} not null unique,
    store_id ${id},
    order_id ${id} not null references orders (id),
    product_id ${id} not null,
    qty ${whole} not null check (qty > 0),
    name_snapshot text,
    unit_price ${whole},
    line_discount ${whole},
    foreign key (product_id, store_id) references products (id, store_id),
    constraint discount_needs_its_price check (unit_price is not null or coalesce(line_discount, 0) = 0)
  ) ${tableOptions}`,
  `create index order_items_by_order on order_items (order_id, seq)`,

  `create table stock_movements (
    seq ${serialKey},
    id ${id} not null,
    store_id ${id} not null,
    product_id ${id} not null,
    delta ${whole} not null check (delta <> 0),
    reason text not null,
    order_id ${id} references orders (id),
    at ${time} not null,
    foreign key (product_id, store_id) references products (id, store_id)
  ) ${tableOptions}`,
  `create index stock_movements_by_product on stock_movements (product_id, seq)`,

  `create table idempotency_keys (
    store_id ${id} not null references stores (id),
    key text not null,
    fingerprint text not null,
    created_at ${time} not null default ${now},
    reply text,
    primary key (store_id, key)
  ) ${tableOptions}`,
  `create index idempotency_keys_by_age on idempotency_keys (created_at)`,
];
