export class FakePushChannel {
  listeners = new Set();

  subscribe(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async deliver(overrides = {}) {
    const push = {
      type: 'push',
      notificationId: 'document_approval:contract',
      channel: 'approvals',
      refType: 'document',
      refId: 'contract',
      ar: { title: 'عقد الصيانة', body: 'بانتظار اعتمادك' },
      en: { title: 'Maintenance contract', body: 'Waiting for your approval' },
      ...overrides,
    };
    await Promise.all([...this.listeners].map(listener => listener(push)));
  }
}
