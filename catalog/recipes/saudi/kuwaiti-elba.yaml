title: ألبة
aliases: [إلبة, البه كويتية, Elba]
about: حلوى بيض وحليب بالزعفران، سُمّيت باسم اللبأ الذي كانت تُصنع منه.
course: sweet
serves: 6
minutes: {prep: 10, cook: 40, wait: 180}
equipment: [فرن, خلاط]
picture: pudding yellow
steps:
- do: نخلط البيض والحليب والسكر والهيل والزعفران في الخلاط، ونصفيه في صينية.
  add: [egg 5, milk 600 ml or coconut-milk, sugar 130 g, ground-cardamom 1 tsp, saffron pinch]
  skill: [blend]
- do: نضع الصينية في أخرى أكبر فيها ماء ساخن يبلغ نصفها، ونخبزها في فرن مسخَّن إلى 170 درجة 40 دقيقة.
  timer: 40
  skill: [water-bath]
  cue: تخرج السكين نظيفة.
- do: نبرّدها 3 ساعات ونزينها بالفستق الحلبي.
  add: [pistachio 20 g optional]
  wait: 180
  skill: [set]
