title: نقيع الزبيب
aliases: [شراب الزبيب اليمني, نقيع, عصير الزبيب اليمني, Yemeni Raisin Drink]
about: شراب من زبيب بني حشيش الأسود، يُباع باردًا عند باب اليمن.
course: drink
labels: [ramadan]
serves: 4
minutes: {prep: 10, wait: 480}
equipment: [خلاط]
picture: cold-drink brown
steps:
- do: نغسل الزبيب وننقعه في الماء في الثلاجة 8 ساعات.
  add: [raisin 250 g (أسود), water 1 l]
  wait: 480
  skill: [soak]
- do: نخلطه بمائه مع الهيل ونصفيه، ونقدمه مع الثلج.
  add: [ground-cardamom 0.25 tsp, ice 8]
  skill: [blend, drain]
