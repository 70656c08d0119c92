import { render, screen } from "@testing-library/react-native";
import { Covered } from "../cover";
import { Input } from "../form/input";
import { Touchable } from "../touchable";

const named = (label) =>
  screen.getByLabelText(label, { includeHiddenElements: true });

test.each([
  ["none", true],
  ["dialog", false],
  ["lock", false],
])(
  "with %s as the cover, a hardware keyboard reaches the controls: %s",
  (cover, reached) => {
    const onPress = jest.fn();
    render(
      <Covered by={cover}>
        <Touchable aria-label="Delete" onPress={onPress} />
        <Input label="Name" editable />
      </Covered>,
    );
    // Android turns Enter into a click, whatever the view's pointer events.
    named("Delete").props.onClick({ nativeEvent: {} });

    expect(onPress).toHaveBeenCalledTimes(Number(reached));
    expect(named("Delete").props.focusable).toBe(reached);
    expect(named("Name").props.editable).toBe(reached);
  },
);
