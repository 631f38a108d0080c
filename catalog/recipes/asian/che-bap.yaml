title: حلوى الذرة الفيتنامية
aliases: [تشي باب, Che Bap]
about: من حلويات مدينة هوي آن، تُغلى فيها الأكواز الفارغة لتحلّي الماء.
course: sweet
serves: 5
minutes: {prep: 15, cook: 45}
picture: pudding yellow
steps:
- do: نقطع حب الذرة عن أكوازه، ونغلي الأكواز في الماء مغطاة 15 دقيقة ثم نرفعها.
  add: [corn-on-the-cob 3, water 1.1 l]
  timer: 15
  cue: يفوح الماء.
- do: نضيف الأرز الدبق والحب ونطهو بغطاء موارب على نار هادئة 28 دقيقة مع التحريك، ثم نذيب السكر.
  add: [glutinous-rice 70 g, sugar 90 g]
  timer: 28
  skill: [simmer]
  cue: يتفتح الأرز ويثخن الخليط.
- do: نغرفها ونسكب عليها كريمة جوز الهند مع الملح.
  add: [coconut-cream 150 ml, salt pinch]
