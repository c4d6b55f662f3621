// The server takes all its time from `Date`, so shifting `Date` moves its clock. Timers are untouched.
const RealDate = Date;
let offset = 0;
const now = () => RealDate.now() + offset;

globalThis.Date = new Proxy(RealDate, {
  construct: (target, args, newTarget) =>
    Reflect.construct(target, args.length > 0 ? args : [now()], newTarget),
  get: (target, key) => (key === 'now' ? now : Reflect.get(target, key)),
});

export const clock = {
  advance: (ms: number) => void (offset += ms),
  set: (instant: string) => void (offset = RealDate.parse(instant) - RealDate.now()),
  reset: () => void (offset = 0),
};
