import { useDispatch, useSelector } from 'react-redux';

/** @type {() => import('./store').AppDispatch} */
export const useAppDispatch = useDispatch;

/** @type {import('react-redux').TypedUseSelectorHook<import('./store').RootState>} */
export const useAppSelector = useSelector;

export const useOnline = () => useAppSelector((state) => state.connection.online);
export const useProfile = () => useAppSelector((state) => state.session.account?.profile);
