import type { RefObject } from 'react';
import type { TextInput, View } from 'react-native';

interface MountedField {
  name: string;
  frame: RefObject<View | null>;
  input: RefObject<TextInput | null>;
  reveal(): void;
}

const fieldsByForm = new WeakMap<object, Set<MountedField>>();

/** The fields that a form has on screen, by its `control`. */
export function mountedFields(control: object): Set<MountedField> {
  const fields = fieldsByForm.get(control) ?? new Set();
  fieldsByForm.set(control, fields);
  return fields;
}

// Fields come and go with the form's choices, so the order in which they mounted says nothing.
export async function inReadingOrder(fields: Iterable<MountedField>): Promise<MountedField[]> {
  const places = await Promise.all(
    [...fields].map(
      (field) =>
        new Promise<{ field: MountedField; x: number; y: number }>((resolve) => {
          field.frame.current?.measureInWindow((x, y) => resolve({ field, x, y }));
        }),
    ),
  );
  return places.sort((a, b) => a.y - b.y || a.x - b.x).map(({ field }) => field);
}
