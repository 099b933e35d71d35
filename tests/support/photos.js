import sharp from 'sharp';

export const plainImage = (width = 40, height = 30, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });

export function photoForm(bytes, field = 'file') {
  const form = new FormData();
  form.set(field, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export const uploadPhoto = async (owner) =>
  owner.post('/images', photoForm(await plainImage().jpeg().toBuffer()));
