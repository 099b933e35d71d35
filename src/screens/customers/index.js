// One download for the tab: what two separate ones shared would join the first load.
export { ChatScreen } from './chat/ChatScreen';
export { CustomerEditScreen } from './CustomerEditScreen';
export { CustomerScreen } from './CustomerScreen';
export { CustomersScreen } from './CustomersScreen';
