import { parse } from "papaparse";

import { buildEntry } from "../../../../dev/documentBuilders";
import { serializeDiaryCsv, serializeDiaryJson } from "../exportDiary";
import version1Export from "./fixtures/bandi-diary-v1.json";

function exportCsvRows(entries) {
  return parse(serializeDiaryCsv(entries), { header: true }).data;
}

describe("serializeDiaryJson", () => {
  it("writes the fields of version 1 and nothing about the account", () => {
    const entries = version1Export.entries.map((entry) => buildEntry(entry));

    const json = serializeDiaryJson(entries, version1Export.exportedAt);

    expect(JSON.parse(json)).toEqual(version1Export);
  });

  it("lists the oldest entry first", () => {
    const json = serializeDiaryJson(
      [buildEntry({ createdAt: 2 }), buildEntry({ createdAt: 1 })],
      3,
    );

    expect(JSON.parse(json).entries).toMatchObject([{ createdAt: 1 }, { createdAt: 2 }]);
  });
});

describe("serializeDiaryCsv", () => {
  it("starts with a byte order mark and the header", () => {
    expect(serializeDiaryCsv([])).toBe(
      '\uFEFF"date","time","emotion","hashtags","text","locked","created_at"',
    );
  });

  it("writes an entry as one row", () => {
    const createdAt = new Date(2026, 4, 3, 21, 5);
    const entry = buildEntry({
      body: '비가 왔다, "조금".\n그래도 걸었다.',
      emotion: "calm",
      hashtags: ["산책", "rain"],
      isLocked: true,
      localDate: "2026-05-03",
      createdAt: createdAt.getTime(),
    });

    expect(exportCsvRows([entry])).toEqual([
      {
        date: "2026-05-03",
        time: "21:05",
        emotion: "calm",
        hashtags: "#산책 #rain",
        text: '비가 왔다, "조금".\n그래도 걸었다.',
        locked: "true",
        created_at: createdAt.toISOString(),
      },
    ]);
  });

  it.each(["=1+1", "+1 day", "- milk", "@home", "＝1+1", "\t=1+1", "=SUM(A1)\nsecond line"])(
    "prefixes the formula-like text %j with an apostrophe",
    (body) => {
      expect(exportCsvRows([buildEntry({ body })])[0].text).toBe(`'${body}`);
    },
  );

  it("does not prefix text that has an operator after its start", () => {
    expect(exportCsvRows([buildEntry({ body: "To buy:\n- milk" })])[0].text).toBe(
      "To buy:\n- milk",
    );
  });
});
