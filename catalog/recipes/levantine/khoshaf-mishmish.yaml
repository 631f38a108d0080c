title: خشاف المشمش الشامي
aliases: [نقوع, خشاف شامي, Syrian Apricot Khoshaf]
about: نقوع مشمش الغوطة، يُقدَّم باردًا في ليالي رمضان.
course: sweet
labels: [ramadan]
serves: 6
minutes: {prep: 10, wait: 480}
picture: fruit orange
steps:
- do: نغسل المشمش المجفف والزبيب، ونقطّع قمر الدين قطعًا صغيرة.
  add: [dried-apricot 300 g, raisin 80 g, qamar-al-din 100 g]
  skill: [chop]
- do: ننقعها في الماء مع السكر في الثلاجة 8 ساعات.
  add: [water 1 l, sugar 2 tbsp]
  wait: 480
  skill: [soak]
- do: نحرّك حتى يذوب قمر الدين، ونضيف ماء الزهر واللوز والصنوبر.
  add: [orange-blossom-water 1 tbsp, almond 40 g optional (مقشر), pine-nut 20 g optional]
