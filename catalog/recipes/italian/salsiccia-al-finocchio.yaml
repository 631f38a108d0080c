title: نقانق إيطالية ببذور الشمر
aliases: [سجق إيطالي منزلي, سالسيتشا, Italian Fennel Sausage]
about: نقانق الجنوب الملفوفة حلزونًا، وهي هنا بلحم البقر ودهن الغنم.
course: main
serves: 6
minutes: {prep: 60, cook: 22, wait: 510}
equipment: [قمع حشو]
picture: grill brown spiral
steps:
- do: نغسل الأمعاء من الداخل والخارج، وننقعها في ماء فاتر 30 دقيقة.
  add: [casing 80 g (غنم رفيعة)]
  wait: 30
  skill: [soak]
- do: نعجن اللحم واللية باردين مع بذور الشمر والفلفل المجروش والثوم والملح والماء المثلج حتى يلزج الخليط.
  add: [minced-beef 800 g (خشن), tail-fat 180 g (مفرومة), fennel-seed 1 tbsp, chili-flakes 1 tsp, garlic 2 (مهروس), salt 2.5 tsp, water 70 ml]
- do: نحشو الأمعاء بالقمع دون شد، ونعقد طرفيها ونثقب فقاعات الهواء، ونلفها حلزونًا ونبرّدها 8 ساعات.
  wait: 480
  skill: [stuff-casing]
- do: نطهوها في زيت الزيتون على نار متوسطة هادئة 10 دقائق لكل وجه.
  add: [olive-oil 1 tbsp]
  timer: 10
  skill: [pan-fry]
  cue: تتحمر وتبلغ حرارة قلبها 74 درجة.
