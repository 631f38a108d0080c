title: أرز بسمتي أبيض
aliases: [رز أبيض, رز بسمتي, أرز مفلفل, عيش أبيض, تمن أبيض, Plain Basmati Rice]
about: أرز نثري طويل الحبة يُقدَّم مع الإيدام والصالونة والمشاوي.
course: side
serves: 4
minutes: {prep: 5, cook: 20, wait: 30}
picture: rice-platter white
steps:
- do: نغسل الأرز برفق حتى يصفو ماؤه، وننقعه في ماء بارد 20 دقيقة ثم نصفيه.
  add: [basmati-rice 2 cup]
  wait: 20
  skill: [soak]
- do: نغلي الماء مع الزيت والملح والهيل، ثم نضيف الأرز ونطبخه مكشوفًا على نار متوسطة 5 دقائق.
  add: [water 3 cup, vegetable-oil 1.5 tbsp, salt 1.25 tsp, cardamom 3 optional]
  timer: 5
  cue: يختفي الماء عن وجه الأرز.
- do: نحكم الغطاء، ونخفض النار إلى أدناها 12 دقيقة دون أن نفتحه.
  timer: 12
  skill: [absorb-rice]
  cue: تطول الحبات وتلين ولا يبقى ماء في القاع.
- do: نبعد القدر عن النار ونبقيها مغطاة 10 دقائق، ثم ننفش الأرز بالشوكة من الأطراف إلى الوسط.
  wait: 10
