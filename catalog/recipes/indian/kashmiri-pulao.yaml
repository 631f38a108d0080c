title: بولاو كشميري
aliases: [أرز كشميري, رز كشميري بالفواكه, Kashmiri Pulao]
about: أرز بالزعفران مائل إلى الحلاوة، يزينه الجوز والزبيب وحب الرمان.
course: side
serves: 4
minutes: {prep: 15, cook: 22, wait: 20}
picture: rice-platter yellow
steps:
- do: نغسل الأرز وننقعه 20 دقيقة ثم نصفيه.
  add: [basmati-rice 300 g]
  wait: 20
- do: نحمّر اللوز والجوز والزبيب في السمن 3 دقائق ونرفعها.
  add: [almond 30 g or pumpkin-seed, walnut 30 g optional, raisin 40 g, ghee 3 tbsp or vegetable-oil]
  timer: 3
  skill: [toast]
  cue: ينتفخ الزبيب.
- do: نقلّب البهارات والأرز في السمن، ثم نضيف الماء والحليب والسكر والملح، وحين يغلي نغطيه على أهدأ نار 16 دقيقة.
  add: [cardamom 4, cinnamon-stick 1, fennel-seed 1 tsp, ground-ginger 0.5 tsp, saffron pinch, water 420 ml, milk 120 ml or water, sugar 1 tbsp, salt 1 tsp]
  timer: 16
  skill: [absorb-rice]
  cue: يجف السائل وتلين الحبة.
- do: نفكك الأرز وننثر عليه ما حمّرناه مع الرمان والتفاح.
  add: [pomegranate 60 g, apple 0.5 optional (مكعبات)]
