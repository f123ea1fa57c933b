export const IOS_17 = {os: 'ios', version: 17};
export const IOS_18 = {os: 'ios', version: 18};
export const ANDROID_12 = {os: 'android', version: 32};
export const ANDROID_14 = {os: 'android', version: 34};
