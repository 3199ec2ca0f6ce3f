import { type ClassValue, clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import tokens from './tokens.json';

const resolveConflicts = extendTailwindMerge({
  override: {
    classGroups: { 'font-weight': [] },
    conflictingClassGroups: { 'font-size': [] },
  },
  extend: {
    theme: { borderRadius: Object.keys(tokens.borderRadius) },
    classGroups: {
      'font-size': [{ text: Object.keys(tokens.fontSize) }],
      'max-w': ['max-w-content'],
    },
  },
});

/** Joins conditional class names; of two classes that set one property, the later wins. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return resolveConflicts(clsx(classNames));
}
