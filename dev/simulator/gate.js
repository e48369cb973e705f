const errorPage = (res, status, text) =>
  res.status(status).send(`<html><body><h1>${status} ${text}</h1></body></html>`);

/** Answers as usual, but with the body's text changed on its way out. */
const altered = (change) => (res, next) => {
  const send = res.send.bind(res);
  res.send = (body) => send(change(body));
  next();
};

const NAMED_FIGURE = /("(?:last|close|rate|c)":\[?"?)([\d.]+)/g;

/** The ways in which a source can be made to answer. */
export const BEHAVIOURS = {
  ok: (_res, next) => next(),
  fail: (res) => errorPage(res, 503, 'Service Unavailable'),
  limit: (res) => errorPage(res, 429, 'Too Many Requests'),
  broken: (res) => res.type('json').send('{"data":{"last":"70'),
  cut(res, next) {
    res.end = (body) => res.write(body.slice(0, body.length / 2), () => res.destroy());
    next();
  },
  hang() {},
  wrong: altered((body) =>
    body
      .replace(NAMED_FIGURE, (_, name, figure) => name + figure / 10_000)
      .replace(/^\d+$/, (height) => Math.floor(height / 2)),
  ),
  misdated: altered((body) => body.replace(/\d{4}-\d\d-\d\d/, '2015-01-05')),
  partial: altered((body) => body.replace(/,"(open_24|currentHashrate)":[^,}]+/, '')),
};

/** Stands in front of one source: notes each request, and answers badly when told to. */
export function createGate() {
  let behaviour = 'ok';
  let requests = [];
  const hanging = new Set();

  function behave(next) {
    behaviour = next;
    hanging.forEach((res) => res.destroy());
    hanging.clear();
  }

  return {
    behave,
    requests: () => requests,
    handle(req, res, next) {
      requests.push(req.url);
      if (behaviour === 'hang') hanging.add(res);
      BEHAVIOURS[behaviour](res, next);
    },
    reset() {
      behave('ok');
      requests = [];
    },
  };
}
