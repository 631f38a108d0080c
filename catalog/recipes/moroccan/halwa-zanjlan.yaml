title: حلوة الزنجلان والكاوكاو
aliases: [كرميلة الزنجلان, Moroccan Sesame Peanut Brittle]
about: ألواح مقرمشة من السكر المحروق، تُباع على العربات وفي المواسم.
course: sweet
serves: 10
minutes: {prep: 15, cook: 16, wait: 20}
picture: sweet-bites golden diamond
steps:
- do: نحمّص السمسم على نار متوسطة 5 دقائق، ونخلطه بالفول السوداني.
  add: [sesame 200 g, peanut 150 g or sunflower-seed (محمص)]
  timer: 5
  skill: [toast]
  cue: يذهّب السمسم.
- do: نذيب السكر مع العسل وعصير الليمون على نار متوسطة 11 دقيقة ونهزّ القدر دون تحريك.
  add: [sugar 250 g, honey 2 tbsp, lemon-juice 1 tsp]
  timer: 11
  skill: [caramel]
  cue: يصير سائلًا بلون العنبر.
- do: نقلّب فيه الخليط بسرعة، ونفرده بالشوبك بين طبقتين من ورق الزبدة دون أن نلمسه.
  add: [baking-paper 2]
- do: نقطعه معينات وهو دافئ، ونتركه 20 دقيقة ليقسو.
  wait: 20
