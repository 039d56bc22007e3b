/** Routes the app's requests through `intercept(request, send)`, until the test ends. */
export function interceptRequests(intercept) {
  const realFetch = global.fetch;
  global.fetch = (request, ...options) => {
    const send = () => realFetch(request, ...options);
    // The app sends Request objects; the tests' own clients send URLs.
    return typeof request === 'string' ? send() : intercept(request, send);
  };
  return function restoreRequests() {
    global.fetch = realFetch;
  };
}

export function failRequest() {
  return Promise.reject(new TypeError('Network request failed'));
}
