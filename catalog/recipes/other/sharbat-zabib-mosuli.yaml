title: شربت زبيب موصلي
aliases: [شربت زبيب, عصير زبيب عراقي, Iraqi Raisin Sherbet]
about: شراب الإفطار في الموصل، من زبيب الجبال الأسود مطحونًا مع النعناع.
course: drink
serves: 6
minutes: {prep: 15, wait: 480}
equipment: [خلاط]
picture: cold-drink purple
steps:
- do: نغسل الزبيب وننقعه في الماء في الثلاجة 8 ساعات.
  add: [raisin 400 g (أسود), water 1.5 l]
  wait: 480
- do: نطحنه بمائه مع النعناع.
  add: [mint 0.25]
  skill: [blend]
- do: نصفيه بالشاش ونعصر الثفل جيدًا، ونحلّيه بالسكر ونقدّمه بالثلج.
  add: [cheesecloth, sugar 2 tbsp optional, ice]
