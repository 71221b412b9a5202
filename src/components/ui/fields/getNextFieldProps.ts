/** Returns the props with which the return key moves on, and leaves the keyboard open. */
export function getNextFieldProps(focusNextField: () => void) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } as const;
}
