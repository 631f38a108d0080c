title: حلاوة الجزر الهندية
aliases: [غاجر حلوى, جاجر كا حلوا, Gajar Halwa]
about: جزر مبشور يُطبخ في الحليب حتى يجف ثم يُحمّر بالسمن، حلوى شتاء الشمال.
course: sweet
serves: 6
minutes: {prep: 20, cook: 70}
picture: pudding orange
steps:
- do: نبشر الجزر ونطهوه مع الحليب في قدر واسعة دون غطاء على نار متوسطة 45 دقيقة، ونحرّك كثيرًا.
  add: [carrot 800 g, milk 800 ml or coconut-milk]
  timer: 45
  skill: [grate, reduce]
  cue: يتبخر الحليب كله تقريبًا.
- do: نضيف السكر ونقلّب 12 دقيقة.
  add: [sugar 150 g]
  timer: 12
  cue: يسيل الخليط ثم يجف من جديد.
- do: نضيف السمن والهيل والكاجو والزبيب ونقلّب 10 دقائق.
  add: [ghee 4 tbsp or coconut-oil, ground-cardamom 0.75 tsp, cashew 30 g optional, raisin 30 g]
  timer: 10
  cue: يلمع وينفصل عن القدر.
