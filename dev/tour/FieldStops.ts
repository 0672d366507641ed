import type { Finders, Stop } from "./Stop";

/** A door of the sample company that has a visit and a deal. */
const DOOR = "104 Ridge Cap Ln";

function pinStop({ texts, button, text, sheet }: Finders): Stop {
  const { pins, photos, weather, visits } = texts;
  const signal = button(`%{any}${weather.scoreOf}`);
  return {
    name: "Pin",
    by: button(new RegExp(DOOR)),
    shows: signal,
    then: [
      sheet("Pin: outcome", button(visits.log)),
      sheet("Pin: appointment", button(pins.createAppointment)),
      {
        name: "Signal",
        by: signal,
        shows: text(weather.lineage.title),
        then: [
          {
            ...sheet(
              "Signal: find pins",
              button(weather.signal.findPins.other),
            ),
            shows: text(weather.find.count.other),
          },
        ],
      },
      {
        name: "Photos",
        by: button(photos.title),
        shows: button(photos.take),
        then: [
          {
            name: "Photo",
            by: button(photos.tile),
            shows: button(photos.viewer.next),
          },
        ],
      },
      {
        name: "MovePin",
        by: button(pins.move.title),
        shows: button(pins.move.save),
      },
    ],
  };
}

function mapStop(find: Finders): Stop {
  const { page, texts, button, tab, text, field, sheet } = find;
  const { common, map, addresses } = texts;
  const search = field(addresses.search.label);
  return {
    name: "Map",
    by: tab(common.tabs.Map),
    shows: page.locator(".leaflet-container").getByRole("img").first(),
    leave: null,
    then: [
      sheet("Map: filters", button(map.filters.title)),
      sheet("Map: legend", button(map.legend.title)),
      sheet("Map: knock here", button(map.knock.action)),
      {
        name: "Map: list",
        by: button(map.showList),
        shows: text(map.pins.other),
        leave: button(map.showMap),
      },
      {
        name: "Search",
        by: button(common.search),
        shows: search,
        then: [{ ...pinStop(find), prepare: () => search.fill(DOOR) }],
      },
    ],
  };
}

function stormsStop({ texts, button, tab, text, sheet }: Finders): Stop {
  const { common, weather } = texts;
  const canvass = button(weather.storm.canvass);
  const storm = button(/^2″ Oklahoma City/);
  return {
    name: "Storms",
    by: tab(common.tabs.Storms),
    shows: storm,
    leave: null,
    then: [
      {
        name: "Storm",
        by: storm,
        shows: canvass,
        then: [
          {
            ...sheet("Storm: canvass", canvass),
            shows: text(weather.find.count.other),
          },
          {
            name: "SplitStorm",
            prepare: () => canvass.click(),
            by: button(weather.storm.split),
            shows: button(weather.split.make.zero),
          },
          {
            name: "RouteBuilder",
            prepare: () => canvass.click(),
            by: button(weather.find.route),
            shows: button(texts.routes.stop.drag),
          },
        ],
      },
      {
        name: "WatchAreas",
        by: button(weather.watch.title),
        shows: button(weather.watch.add),
      },
    ],
  };
}

function workStops({
  texts,
  button,
  tab,
  text,
  choice,
  sheet,
}: Finders): Stop[] {
  const { common, routes, followUps, deals } = texts;
  const route = button(/^From 121 Gable St/);
  const card = button(/^\w+ Example/);
  return [
    {
      name: "Routes",
      by: tab(common.tabs.Routes),
      shows: route,
      leave: null,
      then: [
        {
          name: "RouteRunner",
          by: route,
          shows: text(routes.next.number),
          then: [
            {
              name: "RouteRunner: no answer",
              by: button(common.outcome.no_answer),
              shows: button(common.undo),
              leave: null,
            },
            sheet("RouteRunner: options", button(routes.menu.label)),
          ],
        },
      ],
    },
    {
      name: "FollowUps",
      by: tab(common.tabs.FollowUps),
      shows: choice(common.everyone),
      leave: null,
      then: [
        {
          name: "FollowUps: everyone's",
          by: choice(common.everyone),
          shows: text(followUps.groups.overdue),
          leave: null,
        },
      ],
    },
    {
      name: "Deals",
      by: tab(common.tabs.Deals),
      shows: card,
      leave: null,
      then: [
        sheet("Deals: move", button(deals.move.label)),
        {
          name: "Deal",
          by: card,
          shows: text(deals.notes.title),
          then: [
            {
              name: "EditDeal",
              by: button(deals.parts.job.edit),
              shows: button(common.save),
            },
          ],
        },
      ],
    },
  ];
}

/** The five tabs, and all that is reached from them. */
export function fieldStops(find: Finders): Stop[] {
  return [mapStop(find), stormsStop(find), ...workStops(find)];
}
