/**
 * Calls the hook `hookName` of each feature that declares one, inside `transaction`. It lets a
 * feature react to a change in a feature that may not import it. features.js lists the hooks.
 */
export async function runFeatureHooks(context, transaction, hookName, argument) {
  for (const feature of context.features) {
    await feature[hookName]?.(context, transaction, argument);
  }
}
