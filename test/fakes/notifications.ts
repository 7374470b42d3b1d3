export class FakeNotifications {
  /** Every notification that was ever shown, in order. */
  history = [];
  displayed = new Map();
  scheduled = new Map();
  isPermitted = true;
  listener = null;
  pendingTarget = null;

  createChannels = jest.fn(async () => {});
  hasPermission = async () => this.isPermitted;
  requestPermission = jest.fn(async () => {});
  openSettings = jest.fn(async () => {});
  listScheduledIds = async () => [...this.scheduled.keys()];
  cancelDisplayed = async () => this.displayed.clear();

  async display(notification) {
    this.history.push(notification);
    this.displayed.set(notification.id, notification);
  }

  async schedule(notification, timeMs) {
    this.scheduled.set(notification.id, { ...notification, timeMs });
  }

  async cancel(id) {
    this.displayed.delete(id);
    this.scheduled.delete(id);
  }

  async cancelAll() {
    this.displayed.clear();
    this.scheduled.clear();
  }

  subscribeToPresses(listener) {
    this.listener = listener;
    if (this.pendingTarget) {
      this.press(this.pendingTarget);
    }
    return () => (this.listener = null);
  }

  /** Fires a scheduled notification, as the system's alarm does. */
  async fire(id) {
    const notification = this.scheduled.get(id);
    this.scheduled.delete(id);
    await this.display(notification);
  }

  press(target) {
    this.pendingTarget = this.listener ? null : target;
    this.listener?.(target);
  }
}
