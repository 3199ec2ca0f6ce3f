import { createContext } from 'react';

/** True inside a hidden subtree. A modal has its own window, so hiding its parent leaves it open. */
export const ModalSuspensionContext = createContext(false);
