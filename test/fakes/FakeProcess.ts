/**
 * One run of the app. Once it is killed, its calls to guarded services have no effect and never
 * settle, and its listeners are silent, so that no catch or finally block of the app can run.
 */
export class FakeProcess {
  isKilled = false;
  private remainingCallCount = Infinity;

  kill(): void {
    this.isKilled = true;
  }

  /** Lets callCount more service calls take effect, and kills the process at the one after. */
  killAfterCalls(callCount: number): void {
    this.remainingCallCount = callCount;
  }

  guardService<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get: (target, key) => {
        const member: unknown = Reflect.get(target, key);
        return typeof member === 'function' ? this.guardFunction(member.bind(target)) : member;
      },
    });
  }

  guardFunction<Callee extends (...parameters: never[]) => unknown>(callee: Callee): Callee {
    const callUnlessKilled = (...parameters: unknown[]): unknown => {
      this.remainingCallCount -= 1;
      this.isKilled ||= this.remainingCallCount < 0;
      if (this.isKilled) {
        return createPendingPromise();
      }
      const guardedParameters = parameters.map((parameter) => this.guardListener(parameter));
      const result: unknown = Reflect.apply(callee, undefined, guardedParameters);
      return result instanceof Promise
        ? result.finally(() => (this.isKilled ? createPendingPromise() : undefined))
        : result;
    };
    return callUnlessKilled as unknown as Callee;
  }

  private guardListener(parameter: unknown): unknown {
    return typeof parameter === 'function'
      ? (...values: unknown[]) => (this.isKilled ? undefined : parameter(...values))
      : parameter;
  }
}

function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}
