import { searchHands, searchStrokes } from "./searchCatalog";

const getIds = (records) => records.map((record) => record.id);

test.each(["copperplate", "COPPERPLATE", "  cópperpláte ", "ｃｏｐｐｅｒ"])(
  "%j finds Copperplate",
  (query) => {
    expect(getIds(searchHands(query))).toEqual(["copperplate"]);
  },
);

test("words in any order find a stroke by its hand and name", () => {
  expect(getIds(searchStrokes("shade copperplate"))).toEqual([
    "copperplate-shade",
  ]);
});

test("plain letters find a transliterated name", () => {
  expect(getIds(searchStrokes("jim"))).toContain("arabic-jim");
});

test("a Chinese character finds its stroke", () => {
  expect(getIds(searchStrokes("側"))).toContain("east-asian-dot");
});

test("strokes named by the query come before the rest of a matching hand", () => {
  expect(searchStrokes("diwani")[0].name).toMatch(/^Diwani/);
});

test("regular-expression characters are plain text", () => {
  expect(searchStrokes(".*")).toEqual([]);
});
