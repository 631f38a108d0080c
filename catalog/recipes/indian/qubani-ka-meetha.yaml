title: قوباني كا ميتا
aliases: [حلوى المشمش الحيدر آبادية, Qubani ka Meetha]
about: مشمش مجفف مطبوخ حتى الذوبان، تُختم به أعراس حيدر آباد.
course: sweet
serves: 6
minutes: {prep: 10, cook: 35, wait: 480}
picture: pudding orange
steps:
- do: نغسل المشمش وننقعه في الماء 8 ساعات.
  add: [dried-apricot 350 g, water 3 cup]
  wait: 480
  skill: [soak]
- do: نطهوه بمائه مغطى على نار هادئة 25 دقيقة، ونهرس نصفه.
  timer: 25
  skill: [simmer, mash]
  cue: يتفكك.
- do: نضيف السكر والهيل ونحرّك 8 دقائق.
  add: [sugar 90 g, ground-cardamom 0.25 tsp]
  timer: 8
  cue: يثخن ويلمع.
- do: نقدمه فاترًا أو باردًا مع اللوز والقشطة.
  add: [almond 25 g optional (مقشر), qishta 120 g optional]
