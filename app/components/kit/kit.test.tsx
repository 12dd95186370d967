import { useInfiniteQuery } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { getLocales } from "expo-localization";
import { useUnsavedGuard } from "hooks/useUnsavedGuard";
import { useState } from "react";
import { Alert, I18nManager, Platform } from "react-native";
import { renderScreen } from "testing/render";
import { BatteryBar } from "./BatteryBar";
import { Button } from "./Button";
import { PagedList } from "./PagedList";
import { Screen } from "./Screen";
import { Slider } from "./Slider";
import { TimeField } from "./TimeField";
import { Txt } from "./Txt";

describe("Slider", () => {
  const slider = (onCommit: (value: number) => void, value = 80) => (
    <Slider
      label="Limit"
      value={value}
      min={50}
      max={100}
      valueText=""
      onCommit={onCommit}
      testID="limit"
    />
  );
  const track = () => screen.getByTestId("limit-track");
  afterEach(() => Object.assign(I18nManager, { isRTL: false }));

  it.each([
    ["en", "en", false],
    ["ar", "en", true],
    ["en", "ar", true],
    ["ar", "ar", false],
  ] as const)(
    "follows an app in %s on a phone in %s",
    async (language, phone, invertedOnIos) => {
      jest.mocked(getLocales).mockReturnValue([{ languageCode: phone }] as any);
      Object.assign(I18nManager, { isRTL: language === "ar" });
      const onCommit = jest.fn();
      await renderScreen(slider(onCommit), { preferences: { language } });

      expect(track().props.inverted).toBe(
        Platform.OS === "ios" && invertedOnIos,
      );
      fireEvent(track(), "slidingComplete", 90.000001);
      expect(onCommit.mock.calls).toEqual([[90]]);
    },
  );

  it("returns to its value when a drag is not taken up", async () => {
    await renderScreen(slider(jest.fn()));
    fireEvent(track(), "valueChange", 65);
    expect(track().props.value).toBe(65);
    fireEvent(track(), "slidingComplete", 65);
    expect(track().props.value).toBe(80);
  });

  it("steps with a screen reader, and stops at its end", async () => {
    const onCommit = jest.fn();
    await renderScreen(slider(onCommit, 100));
    for (const actionName of ["increment", "decrement"]) {
      fireEvent(screen.getByTestId("limit"), "accessibilityAction", {
        nativeEvent: { actionName },
      });
    }
    expect(onCommit.mock.calls).toEqual([[99]]);
  });
});

it("takes a time in Arabic digits, refuses a wrong one and steps past midnight", async () => {
  function Editor() {
    const [time, setTime] = useState("07:50");
    return (
      <>
        <TimeField
          label="Start"
          value={time}
          onChange={setTime}
          testID="start"
        />
        <Txt testID="time">{time}</Txt>
      </>
    );
  }
  await renderScreen(Editor);
  const time = screen.getByTestId("time");

  fireEvent.changeText(screen.getByTestId("start-hour"), "2");
  fireEvent.changeText(screen.getByTestId("start-hour"), "25");
  expect(time).toHaveTextContent("07:50");
  expect(screen.getByText("Enter a time from 00:00 to 23:59.")).toBeTruthy();

  fireEvent.changeText(screen.getByTestId("start-hour"), "٢٣");
  expect(time).toHaveTextContent("23:50");
  fireEvent.press(screen.getByTestId("start-more"));
  expect(time).toHaveTextContent("00:00");
});

it("says that an unknown battery level is unknown", async () => {
  await renderScreen(<BatteryBar level={null} limit={80} />);
  expect(screen.getByLabelText("Battery level unknown")).toBeTruthy();
});

describe("an editor with changes", () => {
  function Editor() {
    const leave = useUnsavedGuard(true);
    return (
      <Screen
        title="Edit"
        leave="close"
        footer={<Button label="Save" onPress={leave} />}
      />
    );
  }
  const alert = jest.spyOn(Alert, "alert");
  const answer = (text: string) =>
    act(async () =>
      alert.mock.lastCall![2]!.find((button) => button.text === text)!
        .onPress!(),
    );

  it("closes only once discarding is confirmed", async () => {
    const { navigation } = await renderScreen(Editor);
    fireEvent.press(screen.getByTestId("leave"));
    await answer("Keep editing");
    expect(navigation.getCurrentRoute()?.name).toBe("Subject");
    fireEvent.press(screen.getByTestId("leave"));
    await answer("Discard");
    expect(navigation.getCurrentRoute()?.name).toBe("Previous");
  });

  it("closes without a question after a save", async () => {
    const { navigation } = await renderScreen(Editor);
    await act(async () => fireEvent.press(screen.getByText("Save")));
    expect(navigation.getCurrentRoute()?.name).toBe("Previous");
  });
});

it("retries a list that failed, and heads each day of the car's zone once", async () => {
  const items = [
    "2027-01-05T21:00:00Z",
    "2027-01-05T20:30:00Z",
    "2027-01-05T19:00:00Z",
  ];
  const queryFn = jest
    .fn()
    .mockRejectedValueOnce(new Error())
    .mockResolvedValue({ items, next: null });
  function History() {
    const query = useInfiniteQuery<any>({
      queryKey: ["history"],
      queryFn,
      initialPageParam: null,
      getNextPageParam: (page) => page.next,
    });
    return (
      <PagedList<string>
        query={query}
        keyOf={String}
        dateOf={String}
        timeZone="Asia/Dubai"
        renderItem={(at) => <Txt>{at}</Txt>}
        empty={<Txt>None</Txt>}
      />
    );
  }
  await renderScreen(History);
  fireEvent.press(await screen.findByText("Try again"));
  const headings = await screen.findAllByRole("heading");
  expect(headings.map((heading) => heading.props.children)).toEqual([
    "6 Jan 2027",
    "5 Jan 2027",
  ]);
});
