import { useDispatch, useSelector } from 'react-redux';

import type { Dispatch } from '../store/createStore';
import type { State } from '../store/state';

export const useStoreDispatch = useDispatch.withTypes<Dispatch>();
export const useStored = useSelector.withTypes<State>();
