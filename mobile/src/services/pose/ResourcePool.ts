import pLimit, { type Limit } from 'p-limit';

/** Lends each resource to one task at a time, and creates resources only when all are busy. */
export class ResourcePool<Resource> {
  private readonly limit: Limit;
  private readonly idleResources: Resource[] = [];

  constructor(
    maxResourceCount: number,
    private readonly createResource: () => Promise<Resource>
  ) {
    this.limit = pLimit(maxResourceCount);
  }

  withResource<Result>(task: (resource: Resource) => Promise<Result>): Promise<Result> {
    return this.limit(async () => {
      const resource = this.idleResources.pop() ?? (await this.createResource());
      try {
        return await task(resource);
      } finally {
        this.idleResources.push(resource);
      }
    });
  }

  /** Removes the resources that no task holds, and returns them for disposal. */
  takeIdleResources(): Resource[] {
    return this.idleResources.splice(0);
  }
}
