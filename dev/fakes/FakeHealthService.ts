export class FakeHealthService {}
