title: أرز دبق بالمانجو
aliases: [مانجو ستيكي رايس, رز بالمانجو التايلندي, Mango Sticky Rice]
about: حلوى موسم المانجو في تايلاند، يُبخّر أرزها ثم يشرب حليب جوز الهند.
course: sweet
serves: 4
minutes: {prep: 15, cook: 28, wait: 265}
equipment: [قدر بخار]
picture: fruit yellow
steps:
- do: نغسل الأرز الدبق وننقعه 4 ساعات.
  add: [glutinous-rice 220 g]
  wait: 240
  skill: [soak]
- do: نصفيه ونبخّره فوق قماش نظيف 25 دقيقة.
  timer: 25
  skill: [steam]
  cue: يشف الحب ويطرى.
- do: نسخّن حليب جوز الهند والسكر والملح 3 دقائق.
  add: [coconut-milk 300 ml, sugar 80 g, salt 0.5 tsp]
  timer: 3
  cue: يذوب السكر دون غليان.
- do: نقلّب ثلثيه في الأرز الساخن ونغطيه 25 دقيقة.
  wait: 25
- do: نقدمه مع المانجو ونسقيه بالباقي.
  add: [mango 2 (شرائح)]
