import type { Schemas } from '@/api/client';

export type FilterGroup = Schemas['FilterGroup'];
export type FilterOption = Schemas['FilterOption'];

/** The selected values by group key. A group without a selected value has no key. */
export type FilterSelection = Readonly<Record<string, string[]>>;

/** The server's limit for one filter parameter. */
export const MAX_SELECTED_VALUE_COUNT = 50;

export function toggleValue(values: readonly string[], value: string): string[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function setGroupValues(
  selection: FilterSelection,
  groupKey: string,
  values: string[],
): FilterSelection {
  const entries = Object.entries({ ...selection, [groupKey]: values });
  return Object.fromEntries(entries.filter(([, groupValues]) => groupValues.length > 0));
}

export function countSelectedValues(selection: FilterSelection): number {
  return Object.values(selection).flat().length;
}

/** Sorts `groups` by `savedKeys`. Groups absent from `savedKeys` go last, in their default order. */
export function orderGroups<Group extends { key: string }>(
  groups: readonly Group[],
  savedKeys: readonly string[],
): Group[] {
  const getRank = ({ key }: Group): number =>
    savedKeys.includes(key) ? savedKeys.indexOf(key) : savedKeys.length;
  return [...groups].sort((first, second) => getRank(first) - getRank(second));
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

export interface OptionNode {
  option: FilterOption;
  /** From the root to the parent. */
  ancestors: FilterOption[];
}

/** Returns every option of the tree in depth-first order. */
export function flattenOptions(
  options: readonly FilterOption[],
  ancestors: FilterOption[] = [],
): OptionNode[] {
  return options.flatMap((option) => [
    { option, ancestors },
    ...flattenOptions(option.children ?? [], [...ancestors, option]),
  ]);
}

/** Returns `value` itself if `group` does not have it, so that it can still be deselected. */
export function getOptionLabel(group: FilterGroup, value: string): string {
  const option =
    group.featured.find((candidate) => candidate.value === value) ??
    flattenOptions(group.options).find((node) => node.option.value === value)?.option;
  return option?.label ?? value;
}

/** Returns the featured options, followed by the selected options that are not featured. */
export function getVisibleOptions(
  group: FilterGroup,
  selectedValues: readonly string[],
): FilterOption[] {
  const otherOptions = selectedValues
    .filter((value) => !group.featured.some((option) => option.value === value))
    .map((value) => ({ value, label: getOptionLabel(group, value) }));
  return [...group.featured, ...otherOptions];
}

export function isOptionTree(group: FilterGroup): boolean {
  return group.options.some((option) => option.children?.length);
}
