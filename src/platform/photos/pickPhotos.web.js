/**
 * The browser's own input: expo-image-picker drops the whole pick over one file of an unknown type.
 * @type {typeof import('./pickPhotos.js').pickPhotos}
 */
export const pickPhotos = (source) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      hidden: true,
    });
    if (source === 'camera') input.setAttribute('capture', 'environment');
    else input.multiple = true;

    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].map((file) => ({ uri: file.name, file })));
      input.remove();
    };
    // Safari tells nothing to an input that is not in the page.
    document.body.append(input);
    input.click();
  });

/** A page has no picture to come back to once it has been closed. @type {typeof import('./pickPhotos.js').interruptedDraft} */
export const interruptedDraft = async () => null;

/** @type {typeof import('./pickPhotos.js').resumePicking} */
export const resumePicking = async () => [];
