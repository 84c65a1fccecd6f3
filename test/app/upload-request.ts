/** The part of XMLHttpRequest that uploads use, carried by `fetch` to the in-memory backend. */
export class UploadRequest {
  upload: { onprogress?: (progress: { loaded: number; total: number }) => void } = {};
  onload?: () => void;
  onerror?: (error: unknown) => void;
  status = 0;
  response: unknown;
  private target = { method: '', url: '' };
  private readonly headers: Record<string, string> = {};
  private readonly controller = new AbortController();

  open(method: string, url: string) {
    this.target = { method, url };
  }

  setRequestHeader(name: string, value: string) {
    this.headers[name] = value;
  }

  abort() {
    this.controller.abort();
  }

  /** Reports half of the bytes as sent, and the reply when the backend gives it. */
  async send(body: FormData) {
    const { method, url } = this.target;
    this.upload.onprogress?.({ loaded: 1, total: 2 });
    try {
      const response = await fetch(url, {
        method,
        body,
        headers: this.headers,
        signal: this.controller.signal,
      });
      this.status = response.status;
      this.response = await response.json();
      this.onload?.();
    } catch (error) {
      this.onerror?.(error);
    }
  }
}
