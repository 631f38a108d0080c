title: سوبيا حجازية
aliases: [سوبيا الشعير, سوبيا المدينة, Hijazi Sobia]
about: شراب رمضان في الحجاز من الشعير والخبز، يُنقع هنا باردًا فلا يتخمر.
course: drink
labels: [classic, ramadan]
serves: 8
minutes: {prep: 15, wait: 840}
equipment: [خلاط]
picture: cold-drink cream
steps:
- do: نفت الخبز ونخلطه بدقيق الشعير والماء والقرفة والهيل، وننقعه في الثلاجة 12 ساعة.
  add: [pita 2, barley-flour 80 g (محمص), water 2 l, cinnamon 1 tsp, ground-cardamom 1 tsp]
  wait: 720
  skill: [soak]
- do: نخلطه في الخلاط ونصفيه بالشاش مرتين.
  add: [cheesecloth 1]
  skill: [blend, drain]
- do: نذيب فيه السكر ونبرّده ساعتين، ونقدمه مع الثلج في يومه.
  add: [sugar 200 g, ice 16]
  wait: 120
