import type { Services } from '@/services/services';

/** Fails each write to a database, a file or the token store for which `shouldFail` is true. */
export function injectWriteFailures(services: Services, shouldFail: () => boolean): Services {
  function intercept<Target extends object>(target: Target, methodNames: (keyof Target)[]): Target {
    const interceptor = Object.create(target);
    for (const name of methodNames) {
      interceptor[name] = async (...args: unknown[]) => {
        if (shouldFail()) throw new Error(`Injected failure of ${String(name)}`);
        return Reflect.apply(target[name] as () => unknown, target, args);
      };
    }
    return interceptor;
  }
  return {
    ...services,
    openStorage: (name) => intercept(services.openStorage(name), ['setMany', 'clear']),
    fileStore: intercept(services.fileStore, ['writeFile', 'deleteFile', 'deleteDirectory']),
    tokenStore: intercept(services.tokenStore, ['setTokens']),
  };
}
