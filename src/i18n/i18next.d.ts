import type { textsIn } from './texts/index.js';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof textsIn> };
  }
}
