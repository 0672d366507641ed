import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { NavigationContainer } from "@react-navigation/native";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { setTextSize } from "../../../test/phoneSize";
import { es } from "../../i18n/locales/es";
import { TabBar } from "../TabBar";

jest.useFakeTimers();

const Tab = createBottomTabNavigator();
const TITLES = Object.values(es.common.tabs);
function Blank() {
  return null;
}

function renderTabs() {
  render(
    <NavigationContainer>
      <Tab.Navigator tabBar={(props) => <TabBar {...props} />}>
        {TITLES.map((title) => (
          <Tab.Screen
            key={title}
            name={title}
            component={Blank}
            options={{ title, headerShown: false }}
          />
        ))}
      </Tab.Navigator>
    </NavigationContainer>,
  );
}
const written = () => TITLES.filter((title) => screen.queryByText(title));

test.each([
  [1, 360],
  [1.3, 360],
  [2, 820],
])(
  "at %d times the text size and %d wide, every tab shows its label",
  (size, width) => {
    setTextSize(size, width);
    renderTabs();
    expect(written()).toEqual(TITLES);
  },
);

test("where five labels do not fit, the chosen tab's grows to 200% and the others keep their spoken names", () => {
  setTextSize(2);
  renderTabs();
  expect(written()).toEqual(["Mapa"]);

  const tab = screen.getByLabelText("Pendientes");
  expect(tab).toHaveProp("accessibilityLargeContentTitle", "Pendientes");
  fireEvent.press(tab);
  expect(written()).toEqual(["Pendientes"]);
  expect(screen.getByText("Pendientes")).toHaveProp("maxFontSizeMultiplier", 2);
});
