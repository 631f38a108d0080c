title: دجاج مسحّب محشو على الطريقة الإيطالية
aliases: [جالانتينا الدجاج, رول الدجاج بالفستق, Galantina di Pollo]
about: طبق أعياد بارد من ماركي وأومبريا، تظهر حشوته في الشرائح كالفسيفساء.
course: main
serves: 8
minutes: {prep: 70, cook: 100, wait: 480}
picture: roast cream disc
steps:
- do: نشق الدجاج من الظهر، ونفصل اللحم عن الهيكل وعظام الأطراف دون ثقب الجلد، ثم نبسطه ونملّحه.
  add: [chicken 1.6 kg, salt 1 tsp]
  skill: [debone]
- do: نخلط اللحم المفروم والبيض والبارميزان والفستق الحلبي والجزر وجوزة الطيب والملح.
  add: [minced-beef 350 g, egg 1, parmesan 50 g optional, pistachio 40 g optional, carrot 1 (مكعبات صغيرة), nutmeg 0.25 tsp, salt 0.75 tsp]
- do: نضع في الوسط من الحشوة ما يلتقي عليه الجلد دون شد، ونضم الدجاج ونلفه بالشاش ونربطه بالخيط بإحكام. نلف ما فاض منها أسطوانة في قطعة شاش أخرى لتُطهى وتُبرَّد معه.
  add: [cheesecloth 2, twine]
  skill: [stuff-whole]
- do: نغمره بالماء المملح مع البصل والكرفس، ونطهوه مغطى على نار هادئة 90 دقيقة.
  add: [water, salt, onion 1 (أنصاف), celery 2]
  timer: 90
  skill: [poach]
  cue: تبلغ حرارة قلب الحشوة 74 درجة.
- do: نرفعه حتى يهدأ بخاره، ونبرّده في الثلاجة تحت ثقل 8 ساعات، ثم نفكه ونقطعه شرائح.
  wait: 480
