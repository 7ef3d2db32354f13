import { selectAccount, type AccountView } from '../store/account/selectors';
import { useAppSelector } from './useStore';

export const useAccount = (): AccountView => useAppSelector(selectAccount);
