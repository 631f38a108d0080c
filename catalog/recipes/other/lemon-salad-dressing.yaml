title: تتبيلة السلطة
aliases: [صوص السلطة, دريسنج السلطة, صلصة الليمون وزيت الزيتون, فينيغريت, Salad Dressing]
about: تتبيلة الليمون وزيت الزيتون الأساسية، تُرجّ في برطمان وتكفي سلطتين كبيرتين.
course: sauce
serves: 8
minutes: {prep: 5}
equipment: [برطمان صغير]
picture: sauce yellow
steps:
- do: نضع في البرطمان عصير الليمون والخل والخردل والعسل والملح والفلفل الأسود، ونحرّك حتى يذوب الملح.
  add: [lemon-juice 3 tbsp, apple-vinegar 1 tbsp, mustard 1 tsp, honey 1 tsp or sugar, salt 0.5 tsp, black-pepper 0.25 tsp]
- do: نضيف زيت الزيتون والأوريغانو، ونغلقه ونرجّه بقوة حتى يتعكر ويتجانس.
  add: [olive-oil 120 ml, oregano 0.5 tsp]
- do: نصبها عند التقديم فقط. تبقى في الثلاجة 5 أيام، وإن جمدت أخرجناها قليلًا ورججناها.
