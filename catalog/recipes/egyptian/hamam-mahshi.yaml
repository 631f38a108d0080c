title: حمام محشي بالفريك
aliases: [حمام محشي, حمام بالفريك, Egyptian Stuffed Pigeon]
about: زغاليل أبراج الريف تُحشى بالفريك وتُسلق ثم تُحمّر، وهي عشاء العروسين.
course: main
labels: [classic, guests]
serves: 4
minutes: {prep: 45, cook: 85, wait: 30}
picture: roast golden
steps:
- do: ننقّي الفريك ونغسله، وننقعه 30 دقيقة ثم نصفيه.
  group: للحشو
  add: [freekeh 1 cup or short-grain-rice]
  wait: 30
  skill: [soak]
- do: نشوّح البصل والكبدة في السمن، ونضيف الفريك والماء والملح والبهارات، ونطبخه 12 دقيقة.
  add: [onion 1 (مفروم), chicken-liver 100 g (مفرومة), ghee 2 tbsp or vegetable-oil, water 1 cup, salt 0.75 tsp, black-pepper 1 tsp, cinnamon 0.5 tsp]
  timer: 12
  skill: [saute]
  cue: يجف الماء والحبة في نصف نضجها.
- do: نفصل جلد الحمام عن الصدر بالإصبع من جهة الرقبة، ونحشو تحته وفي البطن دون كبس، ثم نغلقه بأعواد الأسنان، ونحفظ ما فاض من الحشو في الثلاجة.
  group: للحمام
  add: [pigeon 4 (منظف), toothpick 8]
  skill: [stuff-whole]
- do: نغلي الماء مع البصل والهيل وورق الغار والملح، ونسلق فيه الحمام نصف مغطى على نار هادئة 45 دقيقة.
  add: [water 2 l, onion 1, cardamom 4, bay-leaf 2, salt 2 tsp]
  timer: 45
  skill: [simmer]
  cue: يلين الفخذ ويبلغ وسط الحشو 74 درجة.
- do: نطهو ما فاض من الحشو مع مغرفة من المرق مغطى على نار هادئة 15 دقيقة، ليُقدَّم بجانب الحمام.
  timer: 15
  cue: تلين الحبات وتتشرب المرق.
- do: نجففه ونحمّره في السمن 8 دقائق من كل جوانبه، ثم ننزع الأعواد.
  add: [ghee 3 tbsp or vegetable-oil]
  timer: 8
  skill: [brown]
  cue: يصير الجلد بنيًا لامعًا.
