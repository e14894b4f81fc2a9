/** An argument for toThrow that matches a DomainError by its code. */
export function createErrorMatcher(code) {
  return expect.objectContaining({ code });
}
