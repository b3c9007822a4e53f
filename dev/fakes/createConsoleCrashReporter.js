export function createConsoleCrashReporter(controls) {
  return {
    reportError(error) {
      controls.recordEvent('errorReported', { message: error.message, stack: error.stack });
      console.warn('Error reported:', error);
    },
  };
}
