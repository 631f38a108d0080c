title: شاي صعيدي
aliases: [شاي تقيل, شاي حبر, Saidi Tea]
about: يُغلى في البراد حتى يسودّ، ويُشرب شديد الحلاوة في أكواب صغيرة.
course: drink
serves: 4
minutes: {prep: 2, cook: 10, wait: 2}
picture: hot-drink dark
steps:
- do: نضع الشاي والسكر في البراد مع الماء البارد.
  add: [tea 2 tbsp, sugar 3 tbsp, water 2.5 cup]
- do: نغليه على نار هادئة 10 دقائق، ونبعده كلما فار.
  timer: 10
  skill: [simmer]
  cue: يصير داكنًا لا يشف.
- do: نتركه دقيقتين ليرسب ثم نصبه.
  wait: 2
