title: بالوظة البرتقال
aliases: [بالوظة, بالوزة, Balouza]
about: حلوى شامية بطبقتين، حليب أبيض تحت برتقال معقود شفاف.
course: sweet
serves: 6
minutes: {prep: 15, cook: 18, wait: 240}
picture: pudding orange
steps:
- do: نذيب النشا والسكر في الحليب، ونحرّكه على النار 10 دقائق.
  group: لطبقة الحليب
  add: [cornstarch 45 g, sugar 60 g, milk 600 ml or oat-milk or rice-milk]
  timer: 10
  skill: [thicken]
  cue: يثخن ويغلي.
- do: نملأ به الكاسات إلى نصفها ونبرّدها ساعة.
  wait: 60
  skill: [set]
- do: نذيب النشا والسكر في عصير البرتقال، ونحرّكه على النار 8 دقائق.
  group: لطبقة البرتقال
  add: [cornstarch 40 g, sugar 50 g, orange-juice 600 ml]
  timer: 8
  skill: [thicken]
  cue: يثخن ويلمع.
- do: نسكبه برفق بالملعقة فوق الطبقة الأولى، ونبرّده 3 ساعات.
  wait: 180
  skill: [layer]
