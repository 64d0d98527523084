const parameters = new URLSearchParams(location.search);

/** Read from the address, such as `/?sample&fail=save&fontScale=2`. See docs/development.md. */
export const previewOptions = {
  sample: parameters.get('sample'),
  hasSparseContent: parameters.has('sparse'),
  fontScale: Number(parameters.get('fontScale') ?? 1),
  failingOperations: parameters.getAll('fail'),
};
