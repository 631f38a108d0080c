title: زنجبيل بالليمون
aliases: [مشروب الزنجبيل, شاي الزنجبيل, زنجبيل بالليمون والعسل, جنزبيل بالليمون, سكينجبير بالحامض, Ginger Lemon Tea]
about: مشروب الشتاء الدافئ. لا يُعطى العسل لطفل دون السنة.
course: drink
serves: 2
minutes: {prep: 5, cook: 10, wait: 3}
picture: hot-drink yellow
steps:
- do: نضع شرائح الزنجبيل في الماء، ونغليه على نار هادئة 10 دقائق.
  add: [ginger 25 g (شرائح رقيقة), water 550 ml]
  timer: 10
  skill: [simmer]
  cue: يصفرّ الماء ويصير طعمه لاذعًا.
- do: نصفّيه في الأكواب ونتركه يهدأ 3 دقائق.
  wait: 3
- do: نحرّك فيه عصير الليمون والعسل ونشربه دافئًا.
  add: [lemon-juice 2 tbsp, honey 1 tbsp or sugar]
