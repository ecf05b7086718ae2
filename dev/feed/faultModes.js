/** The ways in which the stand-in feed can answer the JSON calls. The browser preview imports this module, so it has no Node imports. */
export const FAULT_MODES = ['none', 'notModified', 'delay', 'timeout', 'serverError', 'notFound', 'empty', 'truncated', 'loginPage'];
