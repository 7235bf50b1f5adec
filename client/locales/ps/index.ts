import account from "./account.json";
import activity from "./activity.json";
import admin from "./admin.json";
import auth from "./auth.json";
import chat from "./chat.json";
import common from "./common.json";
import driver from "./driver.json";
import food from "./food.json";
import format from "./format.json";
import home from "./home.json";
import jobs from "./jobs.json";
import market from "./market.json";
import notifications from "./notifications.json";
import permissions from "./permissions.json";
import photos from "./photos.json";
import places from "./places.json";
import privacy from "./privacy.json";
import reports from "./reports.json";
import rides from "./rides.json";
import tabs from "./tabs.json";
import vendor from "./vendor.json";

export const ps = {
  account,
  activity,
  admin,
  auth,
  chat,
  common,
  driver,
  food,
  format,
  home,
  jobs,
  market,
  notifications,
  permissions,
  photos,
  places,
  privacy,
  reports,
  rides,
  tabs,
  vendor,
};
