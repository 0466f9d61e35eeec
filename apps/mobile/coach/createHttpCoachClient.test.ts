import { createHttpCoachClient } from "./createHttpCoachClient";

const body = { system: "", messages: [], question: "Which nib suits ق?" };
const JSON_HEADERS = { "Content-Type": "application/json" };

/** Returns the array that collects each request. */
function stubFetch(response: Response): Request[] {
  const requests: Request[] = [];
  jest.spyOn(globalThis, "fetch").mockImplementation(async (input) => {
    requests.push(input as Request);
    return response;
  });
  return requests;
}

function stubReply(): Request[] {
  return stubFetch(
    new Response('{"text":"A reed."}', { headers: JSON_HEADERS }),
  );
}

function askCoach(
  apiUrl = "http://localhost",
  signal = new AbortController().signal,
): Promise<unknown> {
  return createHttpCoachClient(apiUrl).ask(body, signal);
}

afterEach(() => jest.mocked(fetch).mockRestore());

test("posts the request as JSON without cookies and returns the text", async () => {
  const requests = stubReply();

  expect(await askCoach()).toEqual({ text: "A reed." });
  expect(requests[0]).toMatchObject({
    method: "POST",
    url: "http://localhost/coach",
    credentials: "omit",
  });
  expect(await requests[0]?.json()).toEqual(body);
});

test("accepts an address with a path and a trailing slash", async () => {
  const requests = stubReply();

  await askCoach("http://localhost/api/");

  expect(requests[0]?.url).toBe("http://localhost/api/coach");
});

test("passes the abort signal to fetch", async () => {
  const requests = stubReply();
  const controller = new AbortController();
  await askCoach("http://localhost", controller.signal);

  controller.abort();

  expect(requests[0]?.signal.aborted).toBe(true);
});

test.each<[string, string, ResponseInit]>([
  ["status 429", '{"text":"ink"}', { status: 429, headers: JSON_HEADERS }],
  ["status 500", "Internal Server Error", { status: 500 }],
  ["JSON without text", '{"text":1}', { headers: JSON_HEADERS }],
  ["truncated JSON", '{"text":"in', { headers: JSON_HEADERS }],
  [
    "an empty body",
    "",
    { headers: { ...JSON_HEADERS, "Content-Length": "0" } },
  ],
  [
    "a captive portal's page",
    "<p>ink</p>",
    { headers: { "Content-Type": "text/html" } },
  ],
])("rejects %s", async (_, responseBody, init) => {
  stubFetch(new Response(responseBody, init));

  await expect(askCoach()).rejects.toBeDefined();
});
