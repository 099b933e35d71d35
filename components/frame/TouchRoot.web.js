export { Fragment as TouchRoot } from 'react';
