title: دبيازة
aliases: [الدبيازة, دبيازة العيد, Debyaza]
about: قمر الدين مطبوخًا بالفواكه المجففة والمكسرات، يتصدر فطور عيد الفطر في مكة.
course: sweet
labels: [eid]
serves: 10
minutes: {prep: 15, cook: 60, wait: 120}
picture: pudding orange
steps:
- do: نقطع قمر الدين وننقعه في الماء الساخن ساعتين.
  add: [qamar-al-din 400 g, water 1.25 l]
  wait: 120
  skill: [soak]
- do: نحمّر اللوز والكاجو في السمن 4 دقائق ونرفعهما.
  add: [almond 80 g or pumpkin-seed, cashew 50 g optional, ghee 3 tbsp or coconut-oil]
  timer: 4
  skill: [toast]
  cue: يصيران ذهبيين.
- do: نضيف إلى القدر النقيع والسكر والتمر والمشمش والتين والهيل، ونطهو دون غطاء على نار هادئة 50 دقيقة مع التحريك.
  add: [sugar 120 g, date 120 g (يابس), dried-apricot 100 g, dried-fig 80 g, ground-cardamom 1 tsp]
  timer: 50
  skill: [reduce]
  cue: تثخن وتلمع.
- do: نضيف الزبيب واللوز والكاجو، ونقدمها دافئة أو باردة.
  add: [raisin 60 g]
