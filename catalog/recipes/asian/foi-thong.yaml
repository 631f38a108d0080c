title: خيوط الذهب التايلندية
aliases: [فوي تونغ, Foi Thong]
about: خيوط صفار تُطهى في القطر، أخذها البلاط السيامي عن البرتغاليين.
course: sweet
serves: 6
minutes: {prep: 30, cook: 25}
picture: sweet-bites yellow threads
steps:
- do: نمرر صفار البيض من مصفاة ناعمة دون خفق، ونضعه في كيس حلواني بثقب صغير جدًا.
  add: [egg-yolk 10, piping-bag 1]
- do: نغلي السكر والماء وورق الباندان في قدر واسع 10 دقائق حتى 104 درجات.
  add: [sugar 500 g, water 450 ml, pandan-leaf 2 optional]
  timer: 10
  skill: [sugar-stages]
  cue: يسيل القطر خيطًا رفيعًا.
- do: نصب الصفار من علو دوائر متصلة فوق القطر الغالي، ونتركه دقيقة.
  timer: 1
  cue: تتماسك الخيوط وتلمع.
- do: نرفعها بعود ونطويها حزمًا على شبك، ونخفف القطر بقليل من الماء بين الدفعات.
